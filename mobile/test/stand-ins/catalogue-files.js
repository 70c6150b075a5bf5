// Metro's require.context, which Jest lacks.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const folder = path.resolve(__dirname, '../../../core/locales');

export const bundledFiles = (file) => JSON.parse(readFileSync(path.join(folder, file), 'utf8'));

bundledFiles.keys = () =>
  readdirSync(folder, { recursive: true }).filter((file) => file.endsWith('.json'));

export const fetchFiles = async () => [];
