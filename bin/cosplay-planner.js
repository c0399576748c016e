#!/usr/bin/env node

// Test billing gives subscriptions away, so the installed server never offers it.
delete process.env.TEST_BILLING;
await import('../server/main.js');
