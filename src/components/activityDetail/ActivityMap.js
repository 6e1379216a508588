import { PlaceMap } from '../map/PlaceMap';

export function ActivityMap({ activity, style }) {
    const { sport, approximate, placeLabel } = activity;
    return (
        <PlaceMap
            point={activity}
            sport={sport}
            approximate={approximate}
            label={placeLabel}
            style={style}
        />
    );
}
