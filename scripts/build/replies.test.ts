import { company } from "server/testing/fixtures";
import { expect, test, vi } from "vitest";
import { describeReplies } from "./replies";

test("the description has each call's reply, with the fields that the server really sends", async () => {
  vi.stubGlobal("BUILT_REPLIES", describeReplies());
  const { server, partner } = await company();
  const description = await server.anonymous.ok("GET /openapi.json");
  const { paths, components } = description;
  const operations = Object.values(paths).flatMap((methods) => Object.values(methods));
  expect(new Set(operations.map(({ operationId }) => operationId)).size).toBe(server.routes.length);
  for (const { operationId, responses } of operations) {
    expect(responses[200].content["application/json"]?.schema, operationId).not.toEqual({});
  }

  expect(paths["/me"].get.responses[200].content["application/json"].schema).toEqual({
    $ref: "#/components/schemas/Partner",
  });
  expect(components.schemas.Partner.required).toEqual(
    expect.arrayContaining(Object.keys(await partner.ok("GET /me"))),
  );
  const job = await server.job(partner);
  expect(Object.keys(components.schemas.Job.properties)).toEqual(
    expect.arrayContaining(Object.keys(job.accepted)),
  );

  for (const [, name] of JSON.stringify(description).matchAll(
    /"\$ref":"#\/components\/schemas\/(.*?)"/g,
  )) {
    expect(name).toMatch(/^[\w.-]+$/);
    expect(components.schemas[name], name).toBeDefined();
  }
});
