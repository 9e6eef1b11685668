#!/usr/bin/env node
import { main } from '../dist/preview.mjs';

await main();
