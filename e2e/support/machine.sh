# Boots systemd on a copy-on-write view of this machine's files. machine.js runs it in new namespaces, as process 1.
set -eu
folder=$1 checkout=$2 node=$3
root=$folder/machine/root

mkdir -p "$root" "$folder/machine/changes" "$folder/machine/work"
mount -t overlay overlay -o "lowerdir=/,upperdir=$folder/machine/changes,workdir=$folder/machine/work" "$root"
cd "$root"

mkdir -p srv/test srv/checkout opt/node
touch opt/node/node
mount --bind "$folder" srv/test
mount --bind -o ro "$checkout" srv/checkout
mount --bind -o ro "$node" opt/node/node
for private in run tmp dev; do mount -t tmpfs tmpfs $private; done
cp -a /dev/null /dev/zero /dev/full /dev/random /dev/urandom /dev/tty dev/
mkdir dev/pts
mount -t devpts devpts -o newinstance,ptmxmode=666 dev/pts
ln -s pts/ptmx dev/ptmx

# The kernel is shared, so its settings are read-only here.
mount -t proc proc proc
mount --bind -o ro proc/sys proc/sys
mount -t sysfs -o ro sysfs sys
mount -t cgroup2 cgroup2 sys/fs/cgroup

pivot_root . mnt
umount --lazy /mnt

# The real files are out of reach now. At the first boot, drop the copies of their services and settings.
if mkdir /srv/test/machine/booted 2>/dev/null; then
  rm -rf /etc/systemd/system /lib/systemd/system/*.wants /lib/systemd/system-generators /var/log/journal \
    /etc/mosque-broadcast /var/lib/mosque-broadcast-* /var/lib/caddy/.local
  mkdir -p /etc/systemd/system/sysinit.target.wants
  ln -s /lib/systemd/system/systemd-journald.service /etc/systemd/system/sysinit.target.wants/
fi

exec setpriv --bounding-set -sys_module,-sys_time,-sys_boot,-sys_rawio,-syslog,-audit_control,-audit_read \
  env -i container=test /lib/systemd/systemd --unit=multi-user.target
