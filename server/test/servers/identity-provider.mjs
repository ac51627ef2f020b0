// A real OpenID Connect provider for the server's tests. Prints its issuer URL, then reads one
// JSON command per line of stdin and acknowledges each with a line. Exits when stdin closes.
import { createInterface } from 'node:readline';
import { OAuth2Server } from 'oauth2-mock-server';

const server = new OAuth2Server();
let signingKey = await server.issuer.keys.generate('RS256');
let claims = {};
let isSignatureCorrupted = false;

server.service.on('beforeTokenSigning', (token) => Object.assign(token.payload, claims));
server.service.on('beforeResponse', ({ body }) => {
  if (isSignatureCorrupted) {
    body.id_token = body.id_token.replace(/[^.]+$/, (signature) => 'A'.repeat(signature.length));
  }
});
await server.start(0, '127.0.0.1');
server.issuer.url = `http://127.0.0.1:${server.address().port}`;
console.log(server.issuer.url);

for await (const line of createInterface({ input: process.stdin })) {
  const command = JSON.parse(line);
  claims = command.claims;
  isSignatureCorrupted = command.corruptSignature;
  if (command.rotateKey) {
    // The provider signs with its keys in turn, so the new key signs from the next request on.
    signingKey = await server.issuer.keys.generate('RS256');
  }
  console.log(signingKey.kid);
}
await server.stop();
