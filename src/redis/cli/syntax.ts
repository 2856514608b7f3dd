import type { ArgumentDoc } from "redis/cli/commandDocs";

/** What can be typed at one position of a command. */
export interface Expectation {
  /** The index of the top-level parameter that the position belongs to. */
  parameterIndex: number;
  name: string;
  type: "keyword" | "key" | "value";
}

/** A node of a command's grammar, which is a regular expression over arguments. */
type Rule =
  | { kind: "argument"; expectation: Expectation }
  | { kind: "sequence" | "choice"; rules: Rule[] }
  | { kind: "optional" | "repeated"; rule: Rule };

interface Transition {
  expectation: Expectation;
  remainingRules: Rule[];
}

/** Bounds the work for ambiguous grammars such as `key [key ...] id [id ...]`. */
const MAX_TRANSITION_COUNT = 64;

/** Returns `doc` in the notation of the Redis documentation, such as `[LIMIT offset count]`. */
export const formatParameter = (doc: ArgumentDoc): string => {
  const children = doc.children.map(formatParameter).join(doc.type === "oneof" ? "|" : " ");
  const value = doc.type === "pure-token" ? "" : children || doc.name;
  const once = [doc.keyword, value].filter(Boolean).join(" ");
  const text = doc.isRepeated ? `${once} [${doc.isKeywordRepeated ? once : value} ...]` : once;
  return doc.isOptional ? `[${text}]` : text;
};

const createRule = (doc: ArgumentDoc, parameterIndex: number): Rule => {
  const createArgument = (name: string, type: Expectation["type"]): Rule => ({
    kind: "argument",
    expectation: { parameterIndex, name, type },
  });
  const keywordRules = doc.keyword ? [createArgument(doc.keyword, "keyword")] : [];
  const valueRules: Rule[] = [];
  if (doc.children.length > 0) {
    const rules = doc.children.map((child) => createRule(child, parameterIndex));
    valueRules.push({ kind: doc.type === "oneof" ? "choice" : "sequence", rules });
  } else if (doc.type !== "pure-token") {
    valueRules.push(createArgument(doc.name, doc.type === "key" ? "key" : "value"));
  }

  const rules = [...keywordRules, ...valueRules];
  const repeatedRules = doc.isKeywordRepeated ? [...rules] : valueRules;
  if (doc.isRepeated) {
    rules.push({ kind: "repeated", rule: { kind: "sequence", rules: repeatedRules } });
  }
  const rule: Rule = { kind: "sequence", rules };
  return doc.isOptional ? { kind: "optional", rule } : rule;
};

/** Returns the transitions that consume the first argument of `rule`. */
const getFirstTransitions = (rule: Rule, remainingRules: Rule[]): Transition[] => {
  switch (rule.kind) {
    case "argument":
      return [{ expectation: rule.expectation, remainingRules }];
    case "choice":
      return rule.rules.flatMap((choice) => getFirstTransitions(choice, remainingRules));
    case "sequence":
      return getTransitions(rule.rules, remainingRules);
    case "optional":
      return getFirstTransitions(rule.rule, remainingRules);
    case "repeated":
      return getFirstTransitions(rule.rule, [rule, ...remainingRules]);
  }
};

const canBeOmitted = (rule: Rule): boolean => {
  switch (rule.kind) {
    case "argument":
      return false;
    case "choice":
      return rule.rules.some(canBeOmitted);
    case "sequence":
      return rule.rules.every(canBeOmitted);
    default:
      return true;
  }
};

const getTransitions = ([rule, ...laterRules]: Rule[], outerRules: Rule[] = []): Transition[] =>
  rule
    ? [
        ...getFirstTransitions(rule, [...laterRules, ...outerRules]),
        ...(canBeOmitted(rule) ? getTransitions(laterRules, outerRules) : []),
      ]
    : [];

const isOption = (rule: Rule): boolean =>
  rule.kind === "optional" &&
  getFirstTransitions(rule, []).every(({ expectation }) => expectation.type === "keyword");

/** The server accepts adjacent options in any order, so each run of them becomes one choice. */
const createGrammar = (parameters: readonly ArgumentDoc[]): Rule[] => {
  const grammar: Rule[] = [];
  let options: Rule[] = [];
  for (const rule of parameters.map(createRule)) {
    if (!isOption(rule)) {
      options = [];
      grammar.push(rule);
    } else if (options.push(rule) === 1) {
      grammar.push({ kind: "repeated", rule: { kind: "choice", rules: options } });
    }
  }
  return grammar;
};

/** Returns the largest number of keywords that one use of `doc` can contain. */
const countKeywords = (doc: ArgumentDoc): number => {
  const counts = doc.children.map(countKeywords);
  const childCount =
    doc.type === "oneof" ? Math.max(0, ...counts) : counts.reduce((sum, count) => sum + count, 0);
  return doc.isRepeated ? Infinity : childCount + (doc.keyword ? 1 : 0);
};

/** Returns what can follow `typedArguments`, which are in lower case. The likeliest is first. */
export const getExpectations = (
  parameters: readonly ArgumentDoc[],
  typedArguments: readonly string[],
): Expectation[] => {
  let transitions = getTransitions(createGrammar(parameters));
  const usedParameterIndexes = new Set<number>();
  /** Keys that a `numkeys` argument announced and that are not typed yet. */
  let pendingKeyCount: number | undefined;

  for (const argument of typedArguments) {
    const keywordMatches = transitions.filter(
      ({ expectation }) =>
        expectation.type === "keyword" && expectation.name.toLowerCase() === argument,
    );
    const matches =
      keywordMatches.length > 0
        ? keywordMatches
        : transitions.filter(({ expectation }) => expectation.type !== "keyword");
    const matched = matches[0]?.expectation;
    if (matched?.type === "keyword") {
      usedParameterIndexes.add(matched.parameterIndex);
    } else if (matched?.name === "numkeys") {
      pendingKeyCount = Number(argument) || 0;
    } else if (matched?.type === "key" && pendingKeyCount) {
      pendingKeyCount -= 1;
    }
    const expectsKey = pendingKeyCount === undefined ? undefined : pendingKeyCount > 0;
    transitions = matches
      .flatMap((match) => getTransitions(match.remainingRules))
      .filter(
        ({ expectation }) =>
          expectsKey === undefined || expectsKey === (expectation.type === "key"),
      )
      .slice(0, MAX_TRANSITION_COUNT);
  }

  const isUsedOption = ({ type, parameterIndex }: Expectation): boolean => {
    const parameter = parameters[parameterIndex];
    return (
      type === "keyword" &&
      usedParameterIndexes.has(parameterIndex) &&
      !!parameter &&
      countKeywords(parameter) === 1
    );
  };
  return transitions.map(({ expectation }) => expectation).filter((item) => !isUsedOption(item));
};
