const query = new URLSearchParams(window.location.search);

export const viewName: string | null = query.get("view");

export const apiUrl: string =
  query.get("api") ?? process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:8080";

export const textScale: number = Number(query.get("textScale") ?? 1);
