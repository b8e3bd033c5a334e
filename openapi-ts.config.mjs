export default {
  input: './server/openapi.yaml',
  output: {
    path: 'src/api/generated',
    // The generated client refers to DOM types, which the app's tsconfig omits.
    header: ['// @ts-nocheck', '// Generated from server/openapi.yaml. Do not edit.'],
  },
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: 'zod', dates: { offset: true } },
    { name: '@hey-api/sdk', validator: { response: 'zod' }, client: false },
  ],
};
