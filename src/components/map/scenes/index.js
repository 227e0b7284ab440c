import { coast } from "./coast";
import { garden } from "./garden";
import { island } from "./island";
import { lake } from "./lake";
import { town } from "./town";

export const SCENES = { coast, garden, island, lake, town };
