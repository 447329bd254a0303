import type { HttpBindings } from "@hono/node-server";
import type { Session } from "../database/session";
import type { Services } from "../services";

export interface HttpEnvironment {
  Bindings: HttpBindings;
  Variables: {
    services: Services;
    /** Set for routes made by `defineRoute`. */
    session: Session;
  };
}
