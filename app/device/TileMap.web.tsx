import type { FC } from "react";
import type * as Native from "./TileMap";

export const hasTileMap: typeof Native.hasTileMap = false;

const TileMap: FC<Native.TileMapProps> = () => null;
export default TileMap;
