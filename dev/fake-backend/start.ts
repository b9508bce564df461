import { startFakeBackend } from "./fake-backend";

const port = Number(process.env.SERVER_PORT ?? 3000);

void startFakeBackend(port).then(({ url }) => console.log(`Fake backend listening on ${url}`));
