import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { StepName } from "./draft";

export type OnboardingParams = Record<StepName, undefined>;

export type StepProps = NativeStackScreenProps<OnboardingParams, StepName>;
