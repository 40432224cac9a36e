// Prints what the app's parsers read from an export: one JSON line per entry on standard output, and one per
// skipped item on standard error. Usage: npm run -s inspect:import -- FILE
import { open } from 'node:fs/promises';
import { basename, resolve } from 'node:path';

import translations from '@/locales/en/transfer.json';
import { parseJournal } from '@/utils/transfer/parseJournal';
import type { ParsedJournal } from '@/utils/transfer/types';

function printJournal(journal: ParsedJournal): void {
  const entries = journal.format === 'volvelle' ? journal.records.memories : journal.entries;
  for (const { date, title, note, photos } of entries) {
    console.log(JSON.stringify({ date, title, note, photoCount: photos.length }));
  }
  for (const item of journal.skippedItems) console.error(JSON.stringify(item));
}

async function inspectFile(path: string | undefined): Promise<void> {
  if (!path) throw new Error('Usage: npm run -s inspect:import -- FILE');
  // npm runs scripts in the project root, and sets INIT_CWD to the caller's directory.
  const file = await open(resolve(process.env.INIT_CWD ?? '.', path));
  try {
    const { size } = await file.stat();
    const read = async (offset: number, length: number): Promise<Uint8Array> => {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
      return buffer.subarray(0, bytesRead);
    };
    printJournal(await parseJournal({ size, read }, basename(path), { labels: translations.detailLabels }));
  } finally {
    await file.close();
  }
}

inspectFile(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
