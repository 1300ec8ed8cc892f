<resources>
    <color name="app_background">#1B1214</color>
    <color name="app_primary">#EBB3D3</color>
</resources>
