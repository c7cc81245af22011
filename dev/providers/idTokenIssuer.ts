import type { RequestHandler } from 'express';
import { calculateJwkThumbprint, exportJWK, generateKeyPair, type JWTPayload, SignJWT } from 'jose';

// Far off, so that a test login works wherever the server's clock has been moved to.
const EXPIRY = new Date('2100-01-01');

type IdTokenIssuer = { serveKeys: RequestHandler; sign: (claims: JWTPayload) => Promise<string> };

export const createIdTokenIssuer = async (iss: string, aud: string): Promise<IdTokenIssuer> => {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const header = { alg: 'RS256', kid: await calculateJwkThumbprint(publicKey) };
  const keys = [{ ...(await exportJWK(publicKey)), ...header, use: 'sig' }];
  return {
    serveKeys: (_request, response) => void response.json({ keys }),
    sign: (claims) =>
      new SignJWT({ iss, aud, ...claims }).setProtectedHeader(header).setExpirationTime(EXPIRY).sign(privateKey),
  };
};
