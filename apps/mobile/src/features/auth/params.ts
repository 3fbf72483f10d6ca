import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type SignInParams = { Email: undefined; Code: { email: string }; Privacy: undefined };

export type SignInScreenProps<Name extends keyof SignInParams> = NativeStackScreenProps<
  SignInParams,
  Name
>;
