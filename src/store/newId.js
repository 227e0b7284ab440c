import { nanoid } from "@reduxjs/toolkit";

// Short, because every attempt holds several ids and a browser stores only 5 MiB.
export const newId = () => nanoid(9);
