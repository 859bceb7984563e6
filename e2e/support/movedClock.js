// Loaded into a service that a test cannot start itself. Its clock starts at TEST_NOW_MS, and runs on from there.
const realNow = Date.now;
const offsetMs = Number(process.env.TEST_NOW_MS) - realNow();
Date.now = () => realNow() + offsetMs;
