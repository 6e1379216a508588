import { useController, useWatch } from 'react-hook-form';
import { useChooseTrack, useTrack } from '../../hooks/tracks/useTrack';
import { FieldFrame } from '../common/FieldFrame';
import { PillButton } from '../common/PillButton';
import { PillRow } from '../common/PillRow';
import { QueryView } from '../common/QueryView';
import { RoutePreview } from './RoutePreview';

/** The form's `routeId`, previewed as others will get it with the pin where it now is. */
export function RouteField({ control, activity }) {
    const { field, fieldState } = useController({ control, name: 'routeId' });
    const preview = useTrack(activity, {
        routeId: field.value,
        pin: useWatch({ control, name: 'pin' }),
    });
    const choose = useChooseTrack(field.onChange);
    return (
        <>
            <FieldFrame
                label="Route"
                hint="A GPX file from a watch or a route planner."
                error={(choose.error ?? fieldState.error)?.message}
            >
                <PillRow>
                    <PillButton
                        grow
                        variant="tinted"
                        icon="document-attach-outline"
                        label={field.value ? 'Replace' : 'Choose a GPX file'}
                        loading={choose.isPending}
                        onPress={() => choose.mutate()}
                    />
                    {field.value && (
                        <PillButton
                            grow
                            variant="outlined"
                            label="Remove"
                            spokenLabel="Remove route"
                            onPress={() => field.onChange(null)}
                        />
                    )}
                </PillRow>
            </FieldFrame>
            {field.value && (
                <QueryView query={preview} skeleton="row" goneTitle="Choose the GPX file again">
                    {(route) => <RoutePreview route={route} />}
                </QueryView>
            )}
        </>
    );
}
