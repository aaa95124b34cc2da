pre-commit:
  parallel: true
  jobs:
    - name: format
      glob: "*.{ts,tsx,mts,js,json,md,yml}"
      run: npx oxfmt --check --no-error-on-unmatched-pattern {staged_files}
    - name: lint
      glob: "*.{ts,tsx,mts,js}"
      run: npx oxlint --deny-warnings {staged_files}
