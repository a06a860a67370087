<resources>
    <color name="surface">#FFFFFF</color>
    <color name="accent">#C2410C</color>
</resources>
