import { apiClient } from './client';
import type { Schemas } from './types';

export async function sendSignInCode(email: string): Promise<void> {
  await apiClient.post('/auth/code', { email });
}

export async function verifySignInCode(
  request: Schemas['CodeVerificationRequest'],
): Promise<Schemas['SignIn']> {
  const response = await apiClient.post('/auth/verify', request);
  return response.data;
}

export async function verifySocialCredential(
  request: Schemas['SocialSignInRequest'],
): Promise<Schemas['SignIn']> {
  const response = await apiClient.post('/auth/social', request);
  return response.data;
}

export async function revokeToken(): Promise<void> {
  await apiClient.delete('/auth/session');
}
