import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type SignInParams = { Email: undefined; Code: { email: string } };

export type SignInScreenProps<Name extends keyof SignInParams> = NativeStackScreenProps<
  SignInParams,
  Name
>;
