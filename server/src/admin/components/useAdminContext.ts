import { useRequestContext } from "hono/jsx-renderer";
import type { AdminEnvironment } from "../environment";

export const useAdminContext = useRequestContext<AdminEnvironment>;
