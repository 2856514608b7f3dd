import { asBytes, encodeUtf8 } from "helpers/bytes";
import type { Command } from "redis/command";

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

const PRODUCTS = [
  { sku: "TS-204", name: "Organic cotton T-shirt", price: 19.5, tags: ["apparel", "cotton"] },
  { sku: "MG-118", name: "Stoneware mug", price: 12.9, tags: ["kitchen", "gift"] },
  { sku: "NB-031", name: "Dotted notebook A5", price: 8.4, tags: ["stationery", "recycled"] },
  { sku: "BP-560", name: "Roll-top backpack", price: 79, tags: ["bags", "waterproof"] },
  { sku: "CF-772", name: "Café blend, 500 g", price: 14.2, tags: ["coffee", "fair-trade"] },
] as const;
const COUNTRIES = ["DE", "FR", "NL", "SE", "PT", "IE", "PL"] as const;
const PLANS = ["free", "plus", "free", "business"] as const;
const ORDER_EVENTS = ["created", "paid", "packed", "shipped"] as const;
const EMAIL_TEMPLATES = ["order-confirmation", "shipping-update", "password-reset"] as const;

/** Written out, because `JSON.stringify` would round the integer and drop the trailing zero. */
const CHECKOUT_CONFIG =
  '{"version":9007199254740993,"express":true,"region":"eu-west-1","retry":{"limit":3,"backoff":1.50}}';
const PNG_HEADER = "\x89PNG\r\n\x1a\n\0\0\0\rIHDR\0\0\0\x40\0\0\0\x40\x08\x06\0\0\0\xaaiq\xde";

const buildCommand = (...words: (string | number)[]): Command =>
  words.map((word) => encodeUtf8(String(word)));

const buildHash = (key: string, fields: Record<string, string | number>): Command =>
  buildCommand("HSET", key, ...Object.entries(fields).flat());

const mapRange = <Item>(count: number, createItem: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => createItem(index));

const selectItem = <Items extends readonly [unknown, ...unknown[]]>(
  items: Items,
  index: number,
): Items[number] => items[index % items.length] ?? items[0];

/** Returns eight hexadecimal digits that look random and are the same on every run. */
const createToken = (index: number): string =>
  (Math.imul(index + 1, 0x9e3779b1) >>> 0).toString(16).padStart(8, "0");

const buildCart = (cartId: number, ttlSeconds: number): Command[] => {
  const [first, second] = [selectItem(PRODUCTS, cartId + 4), selectItem(PRODUCTS, cartId)];
  return [
    buildHash(`cart:${cartId}`, {
      customer: `cus_${createToken(cartId)}`,
      items: JSON.stringify([
        { sku: first.sku, qty: 2 },
        { sku: second.sku, qty: 1 },
      ]),
      total: (first.price * 2 + second.price).toFixed(2),
      currency: "EUR",
    }),
    buildCommand("EXPIRE", `cart:${cartId}`, ttlSeconds),
  ];
};

const buildProfile = (index: number): Command =>
  buildHash(`user:${1042 + index}:profile`, {
    email: `user${1042 + index}@example.com`,
    country: selectItem(COUNTRIES, index),
    plan: selectItem(PLANS, index),
    orders: (index * 7) % 23,
  });

const buildOrderEvent = (index: number, eventCount: number): Command => {
  const orderIndex = Math.floor(index / ORDER_EVENTS.length);
  const { sku, price } = selectItem(PRODUCTS, orderIndex);
  const timeMs = Date.now() - (eventCount - index) * 47_000;
  const event = selectItem(ORDER_EVENTS, index);
  const fields = { event, order: 70_310 + orderIndex, sku, total: price.toFixed(2) };
  return buildCommand("XADD", "events:orders", `${timeMs}-0`, ...Object.entries(fields).flat());
};

const buildEmailJob = (index: number): string =>
  JSON.stringify({ template: selectItem(EMAIL_TEMPLATES, index), userId: 1042 + (index % 60) });

/** One of each kind of key, first so that the fake lists them on the first screen. */
const FEATURED_COMMANDS: Command[] = [
  ...buildCart(8841, 42 * MINUTE_SECONDS + 10),
  buildCommand("SET", "config:checkout", CHECKOUT_CONFIG),
  ...mapRange(130, (index) => buildOrderEvent(index, 130)),
  buildCommand(
    "ZADD",
    "leaderboard:2027:w02",
    ...mapRange(140, (index) => [((index * 379) % 4000) + 120.5, `user:${1042 + index}`]).flat(),
  ),
  buildCommand("EXPIRE", "leaderboard:2027:w02", 6 * DAY_SECONDS + 5 * HOUR_SECONDS),
  buildCommand("SET", "lock:invoice:5521", "billing-worker-3", "EX", 55),
  buildCommand("RPUSH", "queue:emails", ...mapRange(240, buildEmailJob)),
  buildCommand("SADD", "tags:product:204", "apparel", "cotton", "organic", "summer", "bestseller"),
  ...mapRange(3, buildProfile),
  ["SET", asBytes("thumbnail:product:204"), asBytes(PNG_HEADER)],
  buildCommand("SET", "stats:orders:today", 1873),
  buildHash("feature:flags", { "express-checkout": "on", "gift-cards": "off", reviews: "10%" }),
];

const buildShopKeys = (index: number): Command[] => {
  const { tags, ...product } = selectItem(PRODUCTS, index);
  const userId = 1045 + index;
  const session = JSON.stringify({ userId, country: selectItem(COUNTRIES, index + 3) });
  return [
    buildProfile(index + 3),
    buildCommand("SET", `session:${createToken(index)}`, session, "EX", HOUR_SECONDS + index * 937),
    ...buildCart(8842 + index, 20 * MINUTE_SECONDS + index * 211),
    buildCommand("SET", `product:${205 + index}`, JSON.stringify({ ...product, stock: index * 3 })),
    buildCommand("SADD", `tags:product:${205 + index}`, ...tags),
    buildCommand(
      "RPUSH",
      `user:${userId}:viewed`,
      ...PRODUCTS.slice(index % 4).map(({ sku }) => sku),
    ),
  ];
};

const JOB_QUEUE_COMMANDS: Command[] = [
  buildCommand("RPUSH", "jobs:waiting", ...mapRange(12, (index) => `job:${300 + index}`)),
  ...mapRange(12, (index) =>
    buildHash(`job:${300 + index}`, { task: "render-invoice", order: 70_310 + index, attempts: 0 }),
  ),
];

/** Fills DB 0 with the keys of an invented shop and DB 2 with its jobs, and ends on DB 0. */
export const SAMPLE_COMMANDS: Command[] = [
  ...FEATURED_COMMANDS,
  ...mapRange(60, buildShopKeys).flat(),
  ["SELECT", 2],
  ...JOB_QUEUE_COMMANDS,
  ["SELECT", 0],
];
