import type { Server as HttpServer } from "node:http";
import {
  canDecideApplications,
  canManageTeam,
  HTTP_STATUS_BY_ERROR_CODE,
  type ServerToClientEvents,
} from "@awning/contract";
import { Server, type DefaultEventsMap, type Socket } from "socket.io";
import { equalsAny } from "../database/expressions";
import { Session, type Actor } from "../database/session";
import { hashToken } from "../database/tokens";
import { convertToApiError } from "../http/error-handler";
import type { Services } from "../services";
import type { ListenerHandlers } from "./listener";
import { APPROVERS_ROOM, getLeaderRoom, getUserRoom } from "./rooms";

/** Clients send only the handshake. */
const MAX_CLIENT_MESSAGE_BYTES = 4096;

interface SocketData {
  tokenHash: string;
  rooms: string[];
}

type UserSocket = Socket<DefaultEventsMap, ServerToClientEvents, DefaultEventsMap, SocketData>;

export interface SocketServer extends ListenerHandlers {
  io: Server<DefaultEventsMap, ServerToClientEvents, DefaultEventsMap, SocketData>;
  /** Disconnects sockets whose session is no longer valid and corrects the rooms of the rest. */
  revalidateAllSockets: () => Promise<void>;
}

function getRooms(actor: Omit<Actor, "name">): string[] {
  const rooms = [getUserRoom(actor.id)];
  if (canManageTeam(actor)) rooms.push(getLeaderRoom(actor.teamId));
  if (canDecideApplications(actor)) rooms.push(APPROVERS_ROOM);
  return rooms;
}

export function createSocketServer(httpServer: HttpServer, services: Services): SocketServer {
  const io: SocketServer["io"] = new Server(httpServer, {
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
  });
  const { sockets: socketsById, adapter } = io.sockets;
  let revalidationCount = 0;

  async function revalidateSockets(sockets: UserSocket[]): Promise<void> {
    if (sockets.length === 0) return;
    const tokenHashes = sockets.map((socket) => socket.data.tokenHash);
    const actors = await services.systemDatabase
      .selectFrom("unexpired_sessions")
      .select(["token_hash as tokenHash", "user_id as id", "team_id as teamId", "roles"])
      .where(equalsAny("token_hash", tokenHashes))
      .where("active", "=", true)
      .execute();
    const roomsByTokenHash = new Map(actors.map((actor) => [actor.tokenHash, getRooms(actor)]));
    for (const socket of sockets) {
      const rooms = roomsByTokenHash.get(socket.data.tokenHash);
      if (!rooms) {
        socket.disconnect(true);
        continue;
      }
      for (const room of socket.data.rooms) void socket.leave(room);
      socket.data.rooms = rooms;
      void socket.join(rooms);
    }
  }

  async function revalidateAllSockets(): Promise<void> {
    revalidationCount++;
    await revalidateSockets([...socketsById.values()]);
  }

  async function handleAccountChange(userId: string): Promise<void> {
    revalidationCount++;
    const socketIds = [...(adapter.rooms.get(getUserRoom(userId)) ?? [])];
    await revalidateSockets(socketIds.flatMap((socketId) => socketsById.get(socketId) ?? []));
    io.to(getUserRoom(userId)).emit("sync:required", {});
  }

  /** A revalidation cannot find a socket that is still in its handshake, so that one repeats. */
  async function authenticateHandshake(tokenHash: string): Promise<Actor> {
    for (;;) {
      const initialRevalidationCount = revalidationCount;
      const actor = await new Session(services, tokenHash).getActor();
      if (revalidationCount === initialRevalidationCount) return actor;
    }
  }

  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    const tokenHash = hashToken(typeof token === "string" ? token : "");
    authenticateHandshake(tokenHash).then(
      (actor) => {
        socket.data = { tokenHash, rooms: getRooms(actor) };
        next();
      },
      (error: unknown) => {
        const { code } = convertToApiError(error as Error);
        if (HTTP_STATUS_BY_ERROR_CODE[code] >= 500)
          services.logger.error(error, "Handshake failed");
        next(Object.assign(new Error(code), { data: { code } }));
      },
    );
  });

  io.on("connection", (socket) => void socket.join(socket.data.rooms));

  return {
    io,
    revalidateAllSockets,
    handleConnect: async () => {
      await revalidateAllSockets();
      io.emit("sync:required", {});
    },
    handleMessage: async (message) => {
      if (message.kind === "event")
        io.to(message.rooms).emit(message.name, message.payload as never);
      else if (message.kind === "accountChanged") await handleAccountChange(message.userId);
      else io.emit("sync:required", {});
    },
  };
}
