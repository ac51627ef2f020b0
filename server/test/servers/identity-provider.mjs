// A real OpenID Connect provider. It prints its issuer URL, then reads one JSON command per line
// of stdin and acknowledges each with a line. It exits when stdin closes.
import { createInterface } from "node:readline";

import { OAuth2Server } from "oauth2-mock-server";

const server = new OAuth2Server();
let command = {};
let keyId;

server.service.on("beforeTokenSigning", (token) => {
  keyId = token.header.kid;
  Object.assign(token.payload, command.claims);
});
server.service.on("beforeResponse", ({ body }) => {
  if (command.corruptSignature) {
    body.id_token = body.id_token.replace(/[^.]+$/, (signature) => "A".repeat(signature.length));
  }
});
await server.issuer.keys.generate("RS256");
await server.start(0, "127.0.0.1");
server.issuer.url = `http://127.0.0.1:${server.address().port}`;
console.log(JSON.stringify({ issuer: server.issuer.url }));

for await (const line of createInterface({ input: process.stdin })) {
  command = JSON.parse(line);
  if (command.addKey) {
    // Keys sign in turn: the first signs the access token, and this one the ID token.
    await server.issuer.keys.generate("RS256");
  }
  console.log(JSON.stringify({ lastKeyId: keyId }));
}
await server.stop();
