export const DATABASE_URL: string =
  process.env.DATABASE_URL ?? "postgres://postgres@127.0.0.1:5432/spindrift_dev?sslmode=disable";

export const REDIS_URL: string = process.env.REDIS_URL ?? "redis://127.0.0.1:6379/0";
