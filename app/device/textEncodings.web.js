// A browser's TextDecoder is complete already.
