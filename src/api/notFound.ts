import type { AxiosResponse } from 'axios';
import { getApiErrorCode } from './errors';

const NOT_FOUND_CODES = [
  'comment_not_found',
  'spot_not_found',
  'user_not_found',
];

/** Resolves to the response body, or to null if the resource is deleted or hidden from the viewer. */
export async function readUnlessNotFound<Body>(
  request: Promise<AxiosResponse<Body>>,
): Promise<Body | null> {
  try {
    return (await request).data;
  } catch (error) {
    if (NOT_FOUND_CODES.includes(getApiErrorCode(error) ?? '')) {
      return null;
    }
    throw error;
  }
}
