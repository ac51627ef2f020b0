// A real SMTP server. It prints its port, then one JSON line per message received.
// It listens on the port given as its argument, or on a free one, and exits when stdin closes.
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const server = new SMTPServer({
  authOptional: true,
  disableReverseLookup: true,
  async onData(stream, session, acknowledge) {
    const { messageId, subject, text } = await simpleParser(stream);
    const recipient = session.envelope.rcptTo[0].address;
    console.log(JSON.stringify({ messageId, recipient, subject, text }));
    acknowledge();
  },
});
// A client that is killed mid-message resets its connection.
server.on("error", console.error);
server.listen(Number(process.argv[2] ?? 0), "127.0.0.1", () => {
  console.log(JSON.stringify({ port: server.server.address().port }));
});
process.stdin.on("end", () => server.close()).resume();
