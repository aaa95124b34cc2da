import type { Diagnosis } from "@/explanations/diagnosis";
import { replaceRange } from "@/explanations/source/source-file";
import { quoteCode } from "@/explanations/wording";
import { NAME, buildPattern, createRewriteRule, rewriteCode } from "./syntax-failure";
import type { SyntaxFailure, SyntaxRule } from "./syntax-failure";
import { getBlock } from "./blocks";

function diagnoseSpaceInFunctionName(failure: SyntaxFailure): Diagnosis | undefined {
  const name = buildPattern`^(?:def|class) (${NAME}(?:[ -]${NAME})+)\s*[(:]`.exec(
    failure.statement.code,
  )?.[1];
  if (!name) {
    return undefined;
  }
  const validName = name.replace(/[ -]/g, failure.statement.code.startsWith("def") ? "_" : "");
  return {
    cause: "invalid-function-name",
    text: `A name can't contain spaces or hyphens, so ‹${name}› doesn't work. Write it as ‹${validName}›.`,
    edits: [...failure.masked.matchAll(new RegExp(name, "g"))].map(({ index }) =>
      replaceRange({ source: failure.source, from: index, to: index + name.length }, validName),
    ),
  };
}

function diagnoseParameterList({
  statement,
  message,
  unmask,
}: SyntaxFailure): Diagnosis | undefined {
  const repeated = /duplicate (?:argument|parameter) '(.+?)'|keyword argument repeated: (.+)/.exec(
    message,
  );
  const literal = /^def \w+\((?:[^()=]*,\s*)?(\d[\d.]*|"[^"]*"|'[^']*')\s*[,)]/.exec(
    statement.code,
  )?.[1];
  if (repeated) {
    const text = `‹${repeated[1] ?? repeated[2]}› appears twice between these brackets. Each name can only be used once, so rename or remove one.`;
    return { cause: "repeated-parameter", text };
  }
  if (literal) {
    const text = `The brackets of a ‹def› line hold names, not values such as ${quoteCode(unmask(literal))}. Put a name here, and pass the value when you call the function.`;
    return { cause: "literal-parameter", text };
  }
  if (/^def\s*\(/.test(statement.code)) {
    return {
      cause: "unnamed-function",
      text: "This function has no name. Put one between ‹def› and the opening bracket.",
    };
  }
  if (message.includes("without a default follows")) {
    const text =
      "A parameter with a default value, such as ‹size=1›, has to come after all those without one. Move it to the end, and check the order in your calls.";
    return { cause: "default-parameter-order", text };
  }
  return undefined;
}

function diagnoseArgumentOrder(failure: SyntaxFailure): Diagnosis[] {
  const { statement, message, masked } = failure;
  if (!message.startsWith("positional argument follows keyword")) {
    return [];
  }
  const diagnosis = {
    cause: "positional-after-keyword",
    text: "In a call, a plain positional value can't come after a named keyword value such as ‹size=1›. Name the later values too, or put the plain ones first.",
  };
  const call = /(\w+)\(([^()]*=[^()]*)\)/.exec(statement.code);
  const [whole = "", name = "", argumentList = ""] = call ?? [];
  const definition = new RegExp(
    String.raw`(?:def ${name}|class ${name}\b[^]*?def __init__)\((?:self,\s*)?([^)]*)\)`,
  ).exec(masked);
  const parameters = definition?.[1]
    ?.split(",")
    .map((parameter) => parameter.split(/[=:]/)[0]?.trim());
  const values = argumentList.split(",").map((value) => value.trim());
  const named = values.filter((value) => /^\w+\s*=/.test(value));
  const firstNamedIndex = values.indexOf(named[0] ?? "");
  const unusedParameters = parameters
    ?.slice(firstNamedIndex)
    .filter((parameter) => !named.some((value) => value.split("=")[0]?.trim() === parameter));
  const ordered = unusedParameters
    ? values.map((value, index) =>
        index < firstNamedIndex || named.includes(value)
          ? value
          : `${unusedParameters.shift() ?? ""}=${value}`,
      )
    : [...values.filter((value) => !named.includes(value)), ...named];
  const code = statement.code.replace(whole, () => `${name}(${ordered.join(", ")})`);
  return call && (definition || name === "print")
    ? [{ ...diagnosis, edits: [rewriteCode(failure, statement, code)] }, diagnosis]
    : [diagnosis];
}

function diagnoseDefForClass(failure: SyntaxFailure): Diagnosis | undefined {
  const { statement } = failure;
  const name = /^def ([A-Z]\w*):$/.exec(statement.code)?.[1];
  return name && getBlock(failure, statement).some(({ code }) => /^def \w+\(self/.test(code))
    ? {
        cause: "def-instead-of-class",
        text: `‹${name}› has methods, so it is a class. Start it with ‹class›, not ‹def›.`,
        edits: [replaceRange(statement, `class ${name}:`)],
      }
    : undefined;
}

function diagnoseKeywordBeforeCall({ statement, masked }: SyntaxFailure): Diagnosis | undefined {
  const [, word = "", name] = /^(def|call|run) (\w+)\(.*\)$/.exec(statement.code) ?? [];
  return name && masked.slice(0, statement.from).includes(`def ${name}(`)
    ? {
        cause: "keyword-before-call",
        text: `To call ‹${name}›, write just its name and brackets, without ‹${word}›.`,
        edits: [replaceRange({ ...statement, to: statement.from + word.length + 1 }, "")],
      }
    : undefined;
}

export const DEFINITION_RULES: SyntaxRule[] = [
  diagnoseKeywordBeforeCall,
  diagnoseDefForClass,
  createRewriteRule({
    cause: "def-without-brackets",
    pattern: buildPattern`^def (${NAME})\s*:?$`,
    replacement: "def $1():",
    text: (_, name) =>
      `A function needs round brackets after its name, even when they are empty: ‹def ${name}():›.`,
  }),
  createRewriteRule({
    cause: "def-without-space",
    pattern: /^def(?=_*[a-z]\w*\(.*\):$)/,
    replacement: "def ",
    text: "Put a space between ‹def› and the function's name.",
  }),
  diagnoseSpaceInFunctionName,
  createRewriteRule({
    cause: "parameters-without-brackets",
    pattern: buildPattern`^def (${NAME}) (${NAME}(?:, ?${NAME})*):$`,
    replacement: "def $1($2):",
    text: (_, name, parameters) =>
      `A function's parameters go in round brackets: ‹def ${name}(${parameters}):›.`,
  }),
  createRewriteRule({
    cause: "typed-parameter",
    pattern: /(?<=^def .*[(,] ?)(?:int|float|str|[Ss]tring|bool|double|list) (?=\w)/g,
    replacement: "",
    text: "Python doesn't put a type in front of a parameter. Its name is enough.",
  }),
  diagnoseParameterList,
  diagnoseArgumentOrder,
];
