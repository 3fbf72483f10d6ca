version: "2"

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - gosec
    - nolintlint
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - unconvert
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files: ["**/internal/**", "**/cmd/**", "!$test"]
          deny:
            - pkg: spindrift/server/dev
              desc: production code must not import development code
            - pkg: spindrift/server/test
              desc: production code must not import test code
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets: [std-error-handling]
    rules:
      - path: (^|/)(dev|bench|test)/|_test\.go$
        linters: [gosec]

formatters:
  enable: [gofmt]
