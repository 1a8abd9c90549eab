// Expo types every undeclared environment variable as `any`.
declare namespace NodeJS {
  interface ProcessEnv {
    API_PORT?: string;
    METRO_PORT?: string;
    DATABASE_URL?: string;
    TEST_DATABASE_URL?: string;
    PGUSER?: string;
  }
}
