import type { BaseQueryApi } from '@reduxjs/toolkit/query';

import type { JournalWriteContext } from '@/services/database/memoryCommands';
import type { SqlExecutor } from '@/services/database/types';
import type { Services } from '@/services/types';
import { toOperationError, type OperationError } from '@/utils/errors';

import { writeJournal } from '../journalWrites';
import type { AppDispatch, RootState } from '../types';

interface EndpointContext {
  services: Services;
  dispatch: AppDispatch;
  getState(): RootState;
}

type QueryFn<Argument, Result> = (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{ data: Result } | { error: OperationError }>;

/** Adapts `operation` to an RTK Query `queryFn`. A rejection becomes the endpoint's `error`. */
export function createQueryFn<Argument, Result>(
  operation: (argument: Argument, context: EndpointContext) => Promise<Result>,
): QueryFn<Argument, Result> {
  return async (argument, { extra, dispatch, getState }) => {
    try {
      const context = { services: extra, dispatch, getState } as EndpointContext;
      // RTK Query reports undefined data as an error, so an operation without a result gives null.
      return { data: ((await operation(argument, context)) ?? null) as Result };
    } catch (error) {
      return { error: toOperationError(error) };
    }
  };
}

/** Adapts `command` to the `queryFn` of a mutation that runs it through `writeJournal`. */
export function createWriteFn<Argument, Result>(
  command: (transaction: SqlExecutor, context: JournalWriteContext, argument: Argument) => Promise<Result>,
): QueryFn<Argument, Result> {
  return createQueryFn((argument: Argument, { dispatch }) =>
    dispatch(writeJournal((transaction, context) => command(transaction, context, argument))),
  );
}
