import { StyleSheet, View } from 'react-native';
import { PERMISSIONS } from '../../../core/records.js';
import { SPACE } from '../../constants/layout';
import { useMosque } from '../../hooks/useMosque';
import { useTranslation } from '../../hooks/useTranslation';
import CheckRow from '../CheckRow';

export const toggled = (perms, permission) =>
  PERMISSIONS.filter((other) => perms.includes(other) !== (other === permission));

/** A checkbox for each permission. `allows(perms)` says whether a change to that set may be made. */
export default function PermissionList({ perms, allows, withHints, repeatable, onToggle }) {
  const { t } = useTranslation();
  const { followerCount } = useMosque().mosque;
  const shown = PERMISSIONS.filter((permission) => permission !== 'central' || followerCount > 0);
  return (
    <View style={withHints ? styles.list : styles.grid}>
      {shown.map((permission) => (
        <View key={permission} style={!withHints && styles.cell}>
          <CheckRow
            testID={`perm-${permission}`}
            label={t(`permissions.${permission}`)}
            hint={withHints && t(`permissionHints.${permission}`)}
            value={perms.includes(permission)}
            disabled={!allows(toggled(perms, permission))}
            repeatable={repeatable}
            onChange={(isOn) => onToggle(permission, isOn)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xs },
  cell: { flexGrow: 1, flexBasis: '45%', minWidth: 150 },
});
