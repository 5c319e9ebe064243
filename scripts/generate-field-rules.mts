/**
 * Extracts the constraints of the API's request bodies from server/openapi.json,
 * so that the app's forms and the server validate by the same rules.
 */
import { readFileSync, writeFileSync } from 'node:fs';

const OPENAPI_PATH = 'server/openapi.json';
const OUTPUT_PATH = 'src/services/api/generated/field-rules.json';
const RULE_NAMES = ['pattern', 'minLength', 'maxLength', 'minimum', 'maximum'];

interface Schema {
  $ref?: string;
  anyOf?: Schema[];
  properties?: Record<string, Schema>;
}

interface Operation {
  requestBody?: { content: { 'application/json'?: { schema: Schema } } };
}

interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components?: { schemas: Record<string, Schema> };
}

function listRequestSchemas({ paths, components }: OpenApiDocument) {
  const references = Object.values(paths)
    .flatMap(operations => Object.values(operations))
    .map(
      ({ requestBody }) =>
        requestBody?.content['application/json']?.schema.$ref,
    );
  return Object.entries(components?.schemas ?? {}).filter(([name]) =>
    references.includes(`#/components/schemas/${name}`),
  );
}

/** A nullable field has its constraints in one of its anyOf variants. */
function extractFieldRules(field: Schema) {
  return Object.fromEntries(
    [field, ...(field.anyOf ?? [])]
      .flatMap(variant => Object.entries(variant))
      .filter(([keyword]) => RULE_NAMES.includes(keyword)),
  );
}

function extractSchemaRules(schema: Schema) {
  return Object.fromEntries(
    Object.entries(schema.properties ?? {})
      .map(([name, field]) => [name, extractFieldRules(field)] as const)
      .filter(([, rules]) => Object.keys(rules).length > 0),
  );
}

const openApiDocument: OpenApiDocument = JSON.parse(
  readFileSync(OPENAPI_PATH, 'utf8'),
);
const rulesBySchema = Object.fromEntries(
  listRequestSchemas(openApiDocument)
    .map(([name, schema]) => [name, extractSchemaRules(schema)] as const)
    .filter(([, rules]) => Object.keys(rules).length > 0),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(rulesBySchema, null, 2)}\n`);
