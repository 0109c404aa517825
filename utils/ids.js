import { nanoid } from '@reduxjs/toolkit';

export function createId() {
  return nanoid();
}
