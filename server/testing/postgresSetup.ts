import { startPostgres } from "./postgres";

export default async function setup(project) {
  const cluster = await startPostgres();
  project.provide("postgresUrl", cluster.url);
  return cluster.remove;
}
