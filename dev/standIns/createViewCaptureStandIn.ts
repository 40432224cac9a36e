import { toJpeg } from 'html-to-image';

import type { ViewCapture } from '@/services/viewCapture/types';

const PHONE_PIXEL_RATIO = 3;

export function createViewCaptureStandIn(): ViewCapture {
  return {
    async captureJpeg(view) {
      // In the browser, a view's ref is its DOM element.
      const dataUrl = await toJpeg(view as unknown as HTMLElement, {
        pixelRatio: PHONE_PIXEL_RATIO,
        quality: 0.95,
      });
      return new Uint8Array(await (await fetch(dataUrl)).arrayBuffer());
    },
  };
}
