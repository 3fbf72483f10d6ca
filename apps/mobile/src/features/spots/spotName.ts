import { z } from "zod/v3";

import { i18n } from "../../i18n/i18n";

const MAX_NAME_LENGTH = 40;

/** Cleans a typed spot name as the server does. Its error messages are for the rider. */
export const spotNameSchema = z
  .string()
  .transform((name) => name.replace(/\s+/g, " ").trim())
  .refine(
    (name) => name !== "",
    () => ({ message: i18n.t("spots:editor.nameMissing") }),
  )
  .refine(
    (name) => [...name].length <= MAX_NAME_LENGTH,
    () => ({
      message: i18n.t("spots:editor.nameTooLong", { count: MAX_NAME_LENGTH }),
    }),
  );
