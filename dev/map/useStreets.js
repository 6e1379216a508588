import axios from 'axios';
import { useEffect, useState } from 'react';

const NO_TILES = [];
// Kept out of the query cache, which is saved to the device and capped in size.
let loadedTiles;

/** The tiles of `streetRoutes`, fetched once for all maps. */
export function useStreets(apiUrl) {
    const [streets, setStreets] = useState({ tiles: loadedTiles ?? NO_TILES, failed: false });
    const isLoaded = streets.tiles !== NO_TILES;

    useEffect(() => {
        if (isLoaded) return;
        axios.get('/dev/streets', { baseURL: apiUrl }).then(
            ({ data }) => {
                loadedTiles = data;
                setStreets({ tiles: data, failed: false });
            },
            () => setStreets({ tiles: NO_TILES, failed: true }),
        );
    }, [apiUrl, isLoaded]);

    return streets;
}
