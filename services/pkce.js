import * as Crypto from 'expo-crypto';

/** Returns a random PKCE verifier and its S256 challenge (RFC 7636). */
export async function createPkcePair() {
	const codeVerifier = Crypto.randomUUID() + Crypto.randomUUID();
	const digest = await Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, codeVerifier, {
		encoding: Crypto.CryptoEncoding.BASE64,
	});
	const codeChallenge = digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
	return { codeVerifier, codeChallenge };
}
