const STRING_LINES = String.raw`
PING
ping "hello world"
ECHO ""
SET k "a b"
GET k
SET k ""
GET k
SET k "\x00"
GET k
SET k 'it\'s'
GET k
SET k "unclosed
SET k 'unclosed
SET k "ends with a backslash\
SET k "\n\r\t\a\b\\\"\q"
GET k
SET k 'no \n escape \x41 \\ here'
GET k
SET k "\xZZ\x4\x4g\x4A\x4a"
GET k
SET k pre"fix and more"
GET k
SET k pre'fix "and" more'
GET k
SET k back\slash\n
GET k
   SET    spaced     value
GET spaced
"SET" 'quoted' "name"
"\x47ET" quoted
SET "" empty-name
GET ""
SET "a\nb" line-break
GET "a\nb"
SET binary "\xff\xfe\x00\x7f\x80"
GET binary
SET mixed "caf\xc3\xa9\xff"
GET mixed
SET заказ:1 "привет мир"
GET заказ:1
STRLEN заказ:1
SET emoji 🙂
GET emoji
SET apostrophe it’s
GET apostrophe
SET speech "say “hi” now"
GET speech
SET hidden "\xe2\x80\xae\xe2\x80\x8b"
GET hidden
SET json '{"id":9007199254740993,"tags":["a","b"]}'
GET json
SET hash-sign #value
GET missing
MGET k missing binary
APPEND spaced " appended"
GETRANGE spaced 2 -3
SETRANGE padded 300 end
GET padded
SETNX spaced other
SET spaced other XX GET
GETDEL spaced
MSET a 1 b 2 c 3
INCR a
DECRBY a 10
INCRBY n 9007199254740993
INCRBY n 9214364837600034814
INCR n
INCRBYFLOAT b 0.5
SETBIT bits 7 1
BITCOUNT bits
BITFIELD bits GET u4 0 OVERFLOW FAIL INCRBY u2 0 9
`;

const COLLECTION_LINES = String.raw`
RPUSH list a b c d e f g h i j k l
LRANGE list 0 -1
LRANGE list 0 8
LRANGE list 50 60
LINDEX list 99
LINSERT list BEFORE c "x y"
LPOS list c COUNT 0
LSET list 0 ""
LSET list 99 x
LPOP list 3
LMOVE list other LEFT RIGHT
BLPOP list 1
BLPOP missing 0.01
LTRIM list 0 3
HSET hash one 1 "two words" 2 "" empty
HGETALL hash
HMGET hash one none
HINCRBY hash one -5
HINCRBY hash "" 1
HKEYS hash
HSCAN hash 0
HSCAN hash 0 MATCH none
HDEL hash one
HGETALL missing
SADD set 3 1 2 10 11 12 13 14 15 16 17
SMEMBERS set
SMISMEMBER set 1 99
SSCAN set 0
SREM set 10 99
SORT set DESC LIMIT 0 3
SORT set GET missing:*
ZADD zset 0 a 1447852714123 b inf c -inf d 0.5 e
ZRANGE zset 0 -1 WITHSCORES
ZRANGE zset (0 +inf BYSCORE LIMIT 0 2
ZSCORE zset c
ZMSCORE zset a none
ZRANK zset none
ZINCRBY zset 2 e
ZPOPMIN zset
ZADD zset nan x
XADD stream 1-1 a 1 a 2
XADD stream 2-1 "field name" "\xff"
XADD stream 1-1 late entry
XRANGE stream - +
XREVRANGE stream + - COUNT 1
XREAD STREAMS stream 0
XREAD BLOCK 1 STREAMS stream $
XGROUP CREATE stream workers 0
XREADGROUP GROUP workers first STREAMS stream >
XPENDING stream workers
XACK stream workers 1-1
GEOADD places 13.361389 38.115556 Palermo 15.087269 37.502669 Catania
GEOPOS places Palermo Rome
GEOSEARCH places FROMLONLAT 15 37 BYRADIUS 200 km ASC WITHCOORD WITHDIST WITHHASH
GEOHASH places Palermo
GEODIST places Palermo Catania km
SADD odd 1 3 5
SINTERSTORE common set odd
SMEMBERS common
ZUNION 2 zset odd WITHSCORES
ZREMRANGEBYSCORE zset -inf (1
ZCOUNT zset -inf +inf
HSTRLEN hash "two words"
HVALS hash
LREM other 0 x
XLEN stream
XDEL stream 2-1 9-9
PFADD visitors a b c
PFCOUNT visitors
`;

const SERVER_LINES = String.raw`
TYPE list
TYPE missing
EXISTS list hash missing
TTL list
TTL missing
EXPIREAT c 9999999999
PERSIST c
RENAME c renamed
RENAME missing other
COPY hash hash-copy
DUMP b
OBJECT ENCODING set
OBJECT HELP
KEYS hash-c*
DEL a b 1 2 3 4 5 6 7 8 9
DBSIZE
GET list
GET
SET k v EX soon
NOSUCHCOMMAND "a b" c
НЕТ такой
CONFIG GET maxmemory
CONFIG NOSUCH
CLIENT SETNAME phone
CLIENT GETNAME
INFO cluster
INFO keyspace
MULTI
SET in transaction
LRANGE list 0 -1
INCR list
GET missing
EXEC
WATCH k
MULTI
EXEC
MULTI
SET
EXEC
MULTI
DEL hash
DISCARD
EXEC
EVAL "return {1,{2,{3,{}}},'x',false}" 0
EVAL "return {{},{{}},{{{}}}}" 0
EVAL "return {ok='FINE'}" 0
EVAL "return {{err='ERR inner'},{ok='inner'}}" 0
EVAL "local t={} for i=1,101 do t[i]={i,{i}} end return t" 0
EVAL "return {KEYS[1],ARGV[1]}" 1 "key one" 'argument "one"'
SCRIPT EXISTS 0000000000000000000000000000000000000000
PUBLISH channel message
SELECT 99
SELECT one
SELECT 01
SELECT
SELECT 3
SET elsewhere 1
DBSIZE
SELECT 0
MOVE renamed 3
`;

/** Lines whose replies are the same on two servers that start empty and run them in order. */
export const COMMAND_LINES = [
  ...(STRING_LINES + COLLECTION_LINES + SERVER_LINES).split("\n").filter(Boolean),
  "SET\ttabbed\tvalue",
  "GET tabbed",
  "SET no-break\u00a0space value",
  `SET long "${"é".repeat(500)}x${"🙂".repeat(100)}"`,
  "GET long",
];
