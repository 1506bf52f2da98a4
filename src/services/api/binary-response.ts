import type { AxiosResponse } from 'axios';
import { z } from 'zod';

import { parseJson } from '../storage/parse-json';
import { toAppError } from './app-error';

function readBlob(blob: Blob, method: 'readAsDataURL' | 'readAsText'): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(toAppError(reader.error));
    reader[method](blob);
  });
}

/** Returns a successful response's body as a data URL, and an error's as parsed JSON. */
export async function readBinaryBody({ status, data }: AxiosResponse<Blob>): Promise<unknown> {
  return status < 300
    ? readBlob(data, 'readAsDataURL')
    : parseJson(await readBlob(data, 'readAsText'), z.unknown());
}
