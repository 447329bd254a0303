// The argument of `node --import` for the commands and the worker, whose start-up a user waits for.
// These packages have over 500 modules, which load faster before tsx has registered its hooks.
import "kysely";
import "pg";
import "pino";
import "read-excel-file/node";
import "write-excel-file/universal";
import "zod";

await import("tsx");
