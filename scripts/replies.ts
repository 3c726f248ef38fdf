import { join } from "node:path";
import ts from "typescript";
import { ROOT } from "./tools";

export const REPLIES_FILE = join(ROOT, "server/http/replies.json");

const { TypeFlags: Is } = ts;

/** Turns types into JSON Schema. Interfaces go into `named`, and are referred to. */
function converter(checker: ts.TypeChecker, named: Record<string, object>) {
  function ofObject(type: ts.Type): object {
    const fields = type.getProperties().sort((a, b) => a.name.localeCompare(b.name, "en"));
    const values = type.getStringIndexType();
    return {
      type: "object",
      properties: Object.fromEntries(
        fields.map((field) => [field.name, convert(checker.getTypeOfSymbol(field))]),
      ),
      required: fields.flatMap(({ name, flags }) => (flags & ts.SymbolFlags.Optional ? [] : name)),
      ...(values && { additionalProperties: convert(values) }),
    };
  }

  function ofUnion({ types }: ts.UnionType): object {
    const words = types.flatMap((type) => (type.isStringLiteral() ? type.value : [])).sort();
    const others = types.filter((type) => !(type.flags & (Is.Undefined | Is.StringLiteral)));
    const choices = [...(words.length > 0 ? [{ enum: words }] : []), ...others.map(convert)];
    const distinct = [...new Set(choices.map((choice) => JSON.stringify(choice)))].sort();
    const anyOf = distinct.map((choice) => JSON.parse(choice) as object);
    return anyOf.length === 1 ? anyOf[0]! : { anyOf };
  }

  function convert(type: ts.Type): object {
    if (type.flags & (Is.Any | Is.Unknown | Is.Undefined)) return {};
    if (type.isStringLiteral()) return { enum: [type.value] };
    if (type.flags & Is.StringLike) return { type: "string" };
    if (type.flags & Is.NumberLike) return { type: "number" };
    if (type.flags & Is.BooleanLike) return { type: "boolean" };
    if (type.flags & Is.Null) return { type: "null" };
    if (type.isUnion()) return ofUnion(type);
    if (checker.isArrayLikeType(type)) {
      return { type: "array", items: convert(type.getNumberIndexType()!) };
    }
    const declared = type.getSymbol()?.declarations?.[0];
    if (!declared || !ts.isInterfaceDeclaration(declared) || declared.typeParameters) {
      return ofObject(type);
    }
    named[declared.name.text] ??= ofObject(type);
    return { $ref: `#/components/schemas/${declared.name.text}` };
  }
  return convert;
}

/** What each route replies with, read from its handler's return type. */
export function describeReplies() {
  const { config } = ts.readConfigFile(join(ROOT, "tsconfig.json"), ts.sys.readFile);
  const { options } = ts.parseJsonConfigFileContent(config, ts.sys, ROOT);
  const program = ts.createProgram([join(ROOT, "server/server.ts")], options);
  const checker = program.getTypeChecker();
  const schemas: Record<string, object> = {};
  const replies: Record<string, object> = {};
  const convert = converter(checker, schemas);

  function visit(node: ts.Node) {
    if (!ts.isCallExpression(node) || node.expression.getText() !== "route") {
      return void ts.forEachChild(node, visit);
    }
    const { properties } = node.arguments[0] as ts.ObjectLiteralExpression;
    const part = (name: string) => properties.find((each) => each.name?.getText() === name);
    if (part("gives")) return;
    const { text } = (part("call") as ts.PropertyAssignment).initializer as ts.StringLiteral;
    const [handler] = checker.getTypeAtLocation(part("handle")!).getCallSignatures();
    replies[text] = convert(checker.getAwaitedType(handler!.getReturnType())!);
  }
  for (const file of program.getSourceFiles()) if (!file.isDeclarationFile) visit(file);
  return { replies, schemas };
}
