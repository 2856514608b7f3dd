import { asBytes } from "helpers/bytes";

/**
 * Runs any `ConditionalWrite`. The text is constant, so the server caches one script.
 *
 * ARGV holds four lists: preconditions, commands, permission probes, and hash fields whose TTL is
 * kept. A list is its entry count followed by the entries, and an entry is its argument count
 * followed by the arguments. A precondition's entry is: comparison, expected text, command.
 *
 * The reply is {"applied"}, {"unmet", preconditionIndex, reply} or {"error", text}. An error is
 * returned as data so that it differs from a denial of EVAL itself.
 */
export const CONDITIONAL_WRITE_SCRIPT = asBytes(`
local argumentIndex = 1
local function readList()
  local entries, entryCount = {}, tonumber(ARGV[argumentIndex])
  for entryIndex = 1, entryCount do
    local argumentCount = tonumber(ARGV[argumentIndex + 1])
    entries[entryIndex] = {unpack(ARGV, argumentIndex + 2, argumentIndex + 1 + argumentCount)}
    argumentIndex = argumentIndex + 1 + argumentCount
  end
  argumentIndex = argumentIndex + 1
  return entries
end
local preconditions, commands, probes, ttlFields = readList(), readList(), readList(), readList()

local function isError(reply)
  return type(reply) == 'table' and reply.err ~= nil
end
local function reportDenial(name)
  return {'error', "NOPERM this user has no permissions to run the '" .. name:lower() .. "' command"}
end
local function reportError(reply, name)
  if reply.err:find("can't run this command") or reply.err:find('no permissions to run') then
    return reportDenial(name)
  end
  return {'error', (reply.err:gsub('^@user_script: ?%d+: %-?', ''):gsub('%s+$', ''))}
end
local function matches(comparison, expected, reply)
  if comparison == 'NIL' or not reply then return comparison == 'NIL' and not reply end
  if comparison == 'NUMBER' then return tonumber(reply) == tonumber(expected) end
  if type(reply) == 'table' then reply = reply.ok or table.concat(reply, ',') end
  return reply == expected
end

for index, precondition in ipairs(preconditions) do
  local reply = redis.pcall(unpack(precondition, 3))
  if isError(reply) then return reportError(reply, precondition[3]) end
  if not matches(precondition[1], precondition[2], reply) then return {'unmet', index - 1, reply} end
end

for _, entry in ipairs(ttlFields) do
  local reply = redis.pcall('HPEXPIRETIME', KEYS[1], 'FIELDS', 1, entry[1])
  if isError(reply) then
    if not reply.err:lower():find('unknown') then return reportError(reply, 'HPEXPIRETIME') end
  elseif reply[1] > 0 then
    local expiryTime = string.format('%.0f', reply[1])
    table.insert(commands, {'HPEXPIREAT', KEYS[1], expiryTime, 'FIELDS', '1', entry[1]})
  end
end

if redis.acl_check_cmd then
  for _, command in ipairs(commands) do
    if not redis.acl_check_cmd(unpack(command)) then return reportDenial(command[1]) end
  end
elseif #probes > 0 then
  -- Redis 6 checks maxmemory only at a script's first write command. NX with XX never writes.
  local reply = redis.pcall('SET', KEYS[1], '', 'NX', 'XX')
  if reply.err:find('OOM ') then return reportError(reply, 'SET') end
  for _, probe in ipairs(probes) do
    reply = redis.pcall(unpack(probe))
    if isError(reply) then return reportError(reply, probe[1]) end
  end
end

for _, command in ipairs(commands) do
  local reply = redis.pcall(unpack(command))
  if isError(reply) then return reportError(reply, command[1]) end
end
return {'applied'}
`);
