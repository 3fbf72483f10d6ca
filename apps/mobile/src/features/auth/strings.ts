export const authStrings = {
  appName: "Spindrift",
  headline: "Land it. Bag it.",
  tagline: "Collect every trick you land on kite, wing, wake and surf.",
  offline: "You’re offline. Connect to sign in.",
  signedOut: {
    expired: "You’ve been signed out. Sign in again to pick up where you left off.",
    deleted: "Your account has been deleted.",
  },
  email: {
    label: "Email",
    placeholder: "you@example.com",
    hint: "New or returning, we’ll email you a code. No password.",
    submit: "Continue with email",
    missing: "Enter your email address.",
    invalid: "That doesn’t look like an email address. Check it for typos.",
  },
  social: {
    or: "or",
    google: "Continue with Google",
    busy: "Signing you in",
    failed: {
      apple: "Apple couldn’t sign you in. Try again, or use your email.",
      google: "Google couldn’t sign you in. Try again, or use your email.",
    },
  },
  code: {
    title: "Check your email",
    sentTo: "We sent a 6-digit code to",
    label: "Sign-in code",
    hint: "It works for 10 minutes. Not there? Look in your spam.",
    submit: "Sign in",
    resend: "Send a new code",
    resendIn: "New code available in {{seconds}} s",
    resent: "New code sent",
    incomplete: "Enter all 6 digits.",
  },
  error: {
    invalid_code: "That code isn’t right. Check the latest email and try again.",
    code_expired: "That code has expired. Send a new one.",
    too_many_attempts: "Too many wrong tries for this code. Send a new one.",
    rate_limited: "Too many sign-in requests. Wait a while, then try again.",
  },
} as const;
