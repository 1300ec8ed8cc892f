<resources>
    <color name="app_background">#FBF5EE</color>
    <color name="app_primary">#5B2445</color>
    <color name="ic_launcher_background">#5B2445</color>
</resources>
