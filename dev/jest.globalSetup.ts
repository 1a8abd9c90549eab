export { buildServer as default } from './backend/serverProcess';
