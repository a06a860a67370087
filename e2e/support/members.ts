import { randomUUID } from 'node:crypto';
import { LINCOLN_PARK } from '../../dev/deviceSettings';
import accounts from '../../server/dev/accounts.json';
import type { Schemas } from '../../src/api/types';
import { API_URL } from './environment';
import { waitForCode } from './inbox';
import { createSampleFile, type MediaType } from './sampleMedia';

type OwnUser = Schemas['OwnUser'];

/** Sends `body` as JSON, or as multipart if it is `FormData`. Throws unless the status is 2xx. */
async function callApi<Result>(
  token: string | null,
  method: string,
  route: string,
  body?: object,
): Promise<Result> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(API_URL + route, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${route} answered ${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

export interface SpotOptions {
  mediaType?: MediaType;
  /** A file in server/dev/photos/, without its extension. */
  photoName?: string;
  caption?: string;
  lat?: number;
  lng?: number;
  capturedAt?: string;
}

/** A signed-in member who acts through the HTTP API. */
export class Member {
  constructor(
    readonly email: string,
    readonly token: string,
    readonly user: OwnUser,
  ) {}

  get id(): string {
    return this.user.id;
  }

  call<Result>(method: string, route: string, body?: object): Promise<Result> {
    return callApi(this.token, method, route, body);
  }

  /** The first page, newest first. */
  async listSpots(): Promise<Schemas['Spot'][]> {
    const route = `/users/${this.id}/spots`;
    return (await this.call<Schemas['SpotPage']>('GET', route)).items;
  }

  async fetchSpotCount(): Promise<number> {
    return (await this.call<OwnUser>('GET', '/me')).spotCount;
  }

  async postSpot({
    mediaType = 'photo',
    photoName = 'swans',
    ...fields
  }: SpotOptions = {}): Promise<Schemas['Spot']> {
    const form = new FormData();
    form.append('file', createSampleFile(mediaType, photoName));
    const media = await this.call<{ id: string }>('POST', '/media', form);
    return this.call('POST', '/spots', {
      idempotencyKey: randomUUID(),
      mediaId: media.id,
      caption: '',
      accuracyM: 8,
      capturedAt: new Date().toISOString(),
      ...LINCOLN_PARK,
      ...fields,
    });
  }
}

async function signIn(email: string): Promise<Schemas['SignIn']> {
  await callApi(null, 'POST', '/auth/code', { email });
  const code = await waitForCode(email);
  return callApi(null, 'POST', '/auth/verify', { email, code });
}

/** Signs up `<handle>@example.com` and completes the profile. */
export async function createMember(
  handle: string,
  profile: { displayName?: string; bio?: string } = {},
): Promise<Member> {
  const email = `${handle}@example.com`;
  const { token } = await signIn(email);
  const user = await callApi<OwnUser>(token, 'POST', '/me', {
    handle,
    displayName: handle,
    acceptedTerms: true,
    ...profile,
  });
  return new Member(email, token, user);
}

/** Signs in an account of server/dev/accounts.json. Only the screenshot suite has them. */
export async function signInSeededMember(handle: string): Promise<Member> {
  const email = accounts.find(account => account.handle === handle)?.email;
  if (!email) {
    throw new Error(`accounts.json has no handle "${handle}"`);
  }
  const { token } = await signIn(email);
  return new Member(email, token, await callApi(token, 'GET', '/me'));
}
