export const DATABASE_URL: string =
  process.env.DATABASE_URL ?? "postgres://localhost:5432/spindrift_dev?sslmode=disable";

export const REDIS_URL: string = process.env.REDIS_URL ?? "redis://localhost:6379/0";
