# `mosque-broadcast hub setup` installs this. It lets rigctld key through a C-Media (CM108) sound interface.
SUBSYSTEM=="hidraw", ATTRS{idVendor}=="0d8c", GROUP="audio", MODE="0660"
