import type { ErrorTexts } from "i18n/errorText";
import type { ClientErrorCode, ReplyErrorCode } from "redis/errors";

const client: ErrorTexts<ClientErrorCode> = {
  commandTimeout: {
    title: "The server stopped answering",
    message: "No reply came for 15 seconds. Check your network, then try again.",
  },
  invalidReply: {
    title: "Not a Redis server",
    message: "The reply isn’t in the Redis protocol. Check the host and port.",
  },
  unexpectedReply: {
    title: "Unexpected reply",
    message: "The server answered in a way that Keyloft doesn’t understand. Try the terminal.",
  },
  httpServer: {
    title: "This is a web server",
    message: "It answered with HTTP. Check the port: Redis usually listens on 6379.",
  },
  sshServer: {
    title: "This is an SSH server",
    message: "Enter the Redis host and port here, and this server under SSH tunnel.",
  },
  tlsRequired: {
    title: "The server may need TLS",
    message:
      "It closed the connection without answering. Turn on TLS, or check that Redis is running on this port.",
  },
  elementLimit: {
    title: "Reply too long",
    message: "It has more than {{limit, number}} elements. Ask for a smaller range.",
  },
  depthLimit: {
    title: "Reply nested too deeply",
    message: "It has more than {{limit}} levels, which Keyloft can’t show.",
  },
};

const reply: ErrorTexts<ReplyErrorCode> = {
  authenticationRequired: {
    title: "Password required",
    message: "This server needs a password. Enter it, with a username if you have one.",
  },
  wrongPassword: {
    title: "Wrong username or password",
    message: "The server rejected this login, or the user is disabled. Check both fields.",
  },
  passwordNotConfigured: {
    title: "This server has no password",
    message: "Remove the saved password, or check that this is the right server.",
  },
  noPermission: { title: "No permission", message: "{{serverText}}" },
  protectedMode: {
    title: "The server is in protected mode",
    message:
      "It accepts only local clients until it has a password. Set one, or use an SSH tunnel.",
  },
  maxClients: {
    title: "Too many clients",
    message: "The server has reached its client limit. Close other clients, then try again.",
  },
  loading: {
    title: "The server is still loading",
    message: "It’s reading its data into memory. Try again in a moment.",
  },
  busy: {
    title: "The server is busy with a script",
    message: "Wait for it to finish, or run SCRIPT KILL or FUNCTION KILL in the terminal.",
  },
  persistenceFailed: { title: "The server can’t save to disk", message: "{{serverText}}" },
  primaryDown: { title: "This replica has lost its primary", message: "{{serverText}}" },
  moved: {
    title: "This key is on another node",
    message: "The cluster node {{address}} owns it. Connect to that node.",
  },
  readOnlyReplica: { title: "This server is a read-only replica", message: "{{serverText}}" },
  outOfMemory: { title: "The server is out of memory", message: "{{serverText}}" },
  wrongType: { title: "The key has another type", message: "{{serverText}}" },
  invalidDatabase: {
    title: "No such DB",
    message: "This server doesn’t have that DB. Choose a lower index.",
  },
  unknownCommand: { title: "Command not available", message: "{{serverText}}" },
  other: { title: "The server refused", message: "{{serverText}}" },
};

export const redisErrors = { client, reply };
