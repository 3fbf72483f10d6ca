// Jest does not compile Tailwind, so `className` has no effect in tests.
