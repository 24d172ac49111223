import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

export default defineConfig({
  // Relative URLs and the hash router let any static host serve the build from any path.
  base: './',
  plugins: [react()],
});
