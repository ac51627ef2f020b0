// A real SMTP server. It prints its port, then one JSON line per message received.
// It exits when stdin closes.
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const server = new SMTPServer({
  authOptional: true,
  disableReverseLookup: true,
  async onData(stream, session, acknowledge) {
    const { subject, text } = await simpleParser(stream);
    console.log(JSON.stringify({ recipient: session.envelope.rcptTo[0].address, subject, text }));
    acknowledge();
  },
});
server.listen(0, "127.0.0.1", () => {
  console.log(JSON.stringify({ port: server.server.address().port }));
});
process.stdin.on("end", () => server.close()).resume();
