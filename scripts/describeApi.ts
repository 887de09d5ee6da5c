import { z } from "zod";
import { errorBodySchema } from "@domain/errors";
import { type Access, API_PREFIX, type Route, ROUTES } from "@domain/routes";

export const OPENAPI_FILE = new URL("../docs/openapi.json", import.meta.url);

const WHO: Record<Access, string> = {
  public: "Needs no session.",
  signedIn: "Needs a session: a holder's or staff's.",
  holder: "Needs a holder's session, which may be locked.",
  unlocked: "Needs a holder's session that has presented the PIN.",
  staff: "Needs a staff session.",
};

const BYTES = { type: "string", format: "binary" };
const UPLOAD = {
  "multipart/form-data": { schema: { type: "object", properties: { file: BYTES }, required: ["file"] } },
};

function jsonSchema(schema: z.ZodType, io: "input" | "output") {
  const { $schema, ...described } = z.toJSONSchema(schema, {
    io,
    // A format says the same as its long pattern.
    override: ({ jsonSchema: part }) => void (part.format && delete part.pattern),
  });
  return described;
}

const json = (schema: z.ZodType, io: "input" | "output") => ({
  "application/json": { schema: jsonSchema(schema, io) },
});

function parameters(place: "path" | "query", schema: z.ZodObject | undefined) {
  return Object.entries(schema?.shape ?? {}).map(([name, field]) => ({
    name,
    in: place,
    required: place === "path",
    schema: jsonSchema(field, "input"),
  }));
}

function success({ answer, download }: Route) {
  if (download) return { 200: { description: "The file", content: { "*/*": { schema: BYTES } } } };
  return answer
    ? { 200: { description: "The answer", content: json(answer, "output") } }
    : { 204: { description: "Done" } };
}

function operation(name: string, route: Route) {
  const content = route.upload ? UPLOAD : route.body && json(route.body, "input");
  return {
    operationId: name,
    tags: [name.split(".")[0]],
    summary: route.summary,
    description: WHO[route.access] + (route.needsMembership ? " Refused once the membership has ended." : ""),
    security: route.access === "public" ? [] : [{ session: [] }],
    parameters: [...parameters("path", route.params), ...parameters("query", route.query)],
    ...(content && { requestBody: { required: true, content } }),
    responses: { ...success(route), default: { $ref: "#/components/responses/Refusal" } },
  };
}

/** The route table as an OpenAPI document. */
export function describeApi(): object {
  const paths: Record<string, object> = {};
  for (const [name, route] of Object.entries<Route>(ROUTES)) {
    const path = route.path.replace(/:(\w+)/g, "{$1}");
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(name, route) };
  }
  return {
    openapi: "3.1.0",
    info: { title: "Kinflare API", version: "1" },
    servers: [{ url: API_PREFIX }],
    paths,
    components: {
      securitySchemes: { session: { type: "http", scheme: "bearer" } },
      responses: {
        Refusal: {
          description: "A refusal, with a message fit to show",
          content: json(errorBodySchema, "output"),
        },
      },
    },
  };
}
